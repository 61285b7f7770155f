<resources>
    <string name="alerts_channel">Problemi e avvisi delle macro</string>
    <string name="service_channel">Macro in esecuzione</string>
    <string name="service_checking_triggers">Verifica dei trigger</string>
</resources>
