<resources>
    <string name="app_name">Chartwren</string>
</resources>
