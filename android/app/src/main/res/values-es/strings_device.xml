<resources>
    <string name="macro_channel_normal">Notificaciones de macros</string>
    <string name="macro_channel_silent">Notificaciones de macros (silenciosas)</string>
    <string name="macro_channel_urgent">Notificaciones de macros (urgentes)</string>
</resources>
