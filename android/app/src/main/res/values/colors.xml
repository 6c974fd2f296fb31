<resources>
    <!-- Equal to the light theme's background and primary in src/theme. -->
    <color name="app_background">#fafafa</color>
    <color name="app_primary">#047857</color>

    <color name="bootsplash_background">#0a0e1a</color>
    <color name="ic_launcher_background">#0a0e1a</color>
</resources>
