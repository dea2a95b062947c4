<resources>
    <!-- Mirrors lightPalette in src/styles. -->
    <color name="accent">#4F46E5</color>
    <color name="header">#4F46E5</color>
    <color name="gradient_start">#5B54EA</color>
    <color name="gradient_end">#7C3AED</color>
    <color name="overdue_start">#B91C1C</color>
    <color name="overdue_end">#BE185D</color>
</resources>
