<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#0B57D0</color>
    <color name="icon_background">#0B57D0</color>
</resources>
