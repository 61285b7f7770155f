<resources>
    <string name="app_name" translatable="false">Tapwren</string>
    <string name="alerts_channel">Macro problems and notices</string>
    <string name="service_channel">Running macros</string>
    <string name="service_checking_triggers">Checking triggers</string>
</resources>
