<resources>
    <string name="app_name">Sumizumi</string>
    <string name="widget_name">Next deadline</string>
    <string name="widget_description">See how many days are left until your next deadline.</string>
    <string name="widget_empty">No upcoming deadlines</string>
    <string name="widget_preview_count">5<font size="14">\u0020days</font></string>
    <string name="widget_preview_title">Change of address</string>
    <string name="widget_preview_due">Apr 15</string>
</resources>
