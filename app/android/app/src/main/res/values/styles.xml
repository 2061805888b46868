<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- The text cursor, alerts' buttons and the date and time pickers. -->
        <item name="colorAccent">@color/primary</item>
    </style>
</resources>
