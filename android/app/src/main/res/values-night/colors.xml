<resources>
    <!-- Mirrors darkPalette in src/styles. -->
    <color name="accent">#A5B4FC</color>
    <color name="header">#25226B</color>
    <color name="gradient_start">#3730A3</color>
    <color name="gradient_end">#5B21B6</color>
    <color name="overdue_start">#991B1B</color>
    <color name="overdue_end">#9D174D</color>
</resources>
