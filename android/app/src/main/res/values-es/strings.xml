<resources>
    <string name="accessibility_description">Tapwren usa este servicio solo mientras se ejecuta una de tus macros o eliges un elemento: para tocar, deslizar, escribir y leer lo que hay en pantalla. Nunca lee campos de contraseña ni registra pulsaciones de teclas, y el servicio no envía nada fuera del dispositivo.</string>
    <string name="alerts_channel">Problemas y avisos de macros</string>
    <string name="service_channel">Macros en curso</string>
    <string name="service_checking_triggers">Comprobando activadores</string>
    <string name="macro_channel_normal">Notificaciones de macros</string>
    <string name="macro_channel_silent">Notificaciones de macros (silenciosas)</string>
    <string name="macro_channel_urgent">Notificaciones de macros (urgentes)</string>
</resources>
