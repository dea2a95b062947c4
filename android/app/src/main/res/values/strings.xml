<resources>
    <string name="app_name">Sumizumi</string>
</resources>
