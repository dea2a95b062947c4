<resources>
    <dimen name="widget_padding">14dp</dimen>
    <dimen name="widget_radius">16dp</dimen>
</resources>
