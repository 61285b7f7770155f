<resources>
    <string name="alerts_channel">Makro-Probleme und Hinweise</string>
    <string name="service_channel">Laufende Makros</string>
    <string name="service_checking_triggers">Auslöser werden geprüft</string>
</resources>
