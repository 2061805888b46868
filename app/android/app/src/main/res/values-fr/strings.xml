<resources>
    <string name="app_name">Daily Menu</string>
</resources>
