<resources>
    <string name="app_name">DailyMenu</string>
</resources>
