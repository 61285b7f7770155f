<resources>
    <string name="macro_channel_normal">Notifications des macros</string>
    <string name="macro_channel_silent">Notifications des macros (silencieuses)</string>
    <string name="macro_channel_urgent">Notifications des macros (urgentes)</string>
</resources>
