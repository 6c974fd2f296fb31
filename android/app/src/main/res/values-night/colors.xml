<resources>
    <!-- Equal to the dark theme's background and primary in src/theme. -->
    <color name="app_background">#0a0e1a</color>
    <color name="app_primary">#34d399</color>
</resources>
