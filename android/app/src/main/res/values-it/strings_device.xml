<resources>
    <string name="macro_channel_normal">Notifiche delle macro</string>
    <string name="macro_channel_silent">Notifiche delle macro (silenziose)</string>
    <string name="macro_channel_urgent">Notifiche delle macro (urgenti)</string>
</resources>
