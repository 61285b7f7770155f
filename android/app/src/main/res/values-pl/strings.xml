<resources>
    <string name="alerts_channel">Problemy i komunikaty makr</string>
    <string name="service_channel">Uruchomione makra</string>
    <string name="service_checking_triggers">Sprawdzanie wyzwalaczy</string>
</resources>
