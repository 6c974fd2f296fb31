<resources>
    <string name="app_name">Waystamp</string>
</resources>
