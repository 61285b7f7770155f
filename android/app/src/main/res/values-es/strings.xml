<resources>
    <string name="alerts_channel">Problemas y avisos de macros</string>
    <string name="service_channel">Macros en curso</string>
    <string name="service_checking_triggers">Comprobando activadores</string>
</resources>
