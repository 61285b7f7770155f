<resources>
    <string name="app_name">Tapwren</string>
</resources>
