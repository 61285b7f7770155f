<resources>
    <string name="alerts_channel">Problèmes et avis des macros</string>
    <string name="service_channel">Macros en cours</string>
    <string name="service_checking_triggers">Vérification des déclencheurs</string>
</resources>
