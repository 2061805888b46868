<resources>
    <color name="background">#121417</color>
    <color name="primary">#8AB4FF</color>
</resources>
