<resources>
    <string name="app_name">Glowsign</string>
</resources>
