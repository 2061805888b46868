<resources>
    <string name="app_name">Menu du jour</string>
</resources>
