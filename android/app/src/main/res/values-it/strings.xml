<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_description">Tapwren usa questo servizio solo mentre è in esecuzione una tua macro o scegli un elemento: per toccare, scorrere, digitare e leggere lo schermo. Non legge mai i campi password né registra i tasti premuti, e il servizio non invia nulla fuori dal dispositivo.</string>
    <string name="alerts_channel">Problemi e avvisi delle macro</string>
    <string name="service_channel">Macro in esecuzione</string>
    <string name="service_checking_triggers">Verifica dei trigger</string>
    <string name="macro_channel_normal">Notifiche delle macro</string>
    <string name="macro_channel_silent">Notifiche delle macro (silenziose)</string>
    <string name="macro_channel_urgent">Notifiche delle macro (urgenti)</string>
</resources>
