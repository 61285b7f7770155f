<resources>
    <string name="macro_channel_normal">Makro-Benachrichtigungen</string>
    <string name="macro_channel_silent">Makro-Benachrichtigungen (lautlos)</string>
    <string name="macro_channel_urgent">Makro-Benachrichtigungen (dringend)</string>
</resources>
