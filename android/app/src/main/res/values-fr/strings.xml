<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_description">Tapwren n’utilise ce service que pendant l’exécution d’une de vos macros ou le choix d’un élément : pour appuyer, balayer, écrire et lire l’écran. Il ne lit jamais les champs de mot de passe et n’enregistre pas les frappes, et le service n’envoie rien hors de l’appareil.</string>
    <string name="alerts_channel">Problèmes et avis des macros</string>
    <string name="service_channel">Macros en cours</string>
    <string name="service_checking_triggers">Vérification des déclencheurs</string>
    <string name="macro_channel_normal">Notifications des macros</string>
    <string name="macro_channel_silent">Notifications des macros (silencieuses)</string>
    <string name="macro_channel_urgent">Notifications des macros (urgentes)</string>
</resources>
