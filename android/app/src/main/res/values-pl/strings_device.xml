<resources>
    <string name="macro_channel_normal">Powiadomienia makr</string>
    <string name="macro_channel_silent">Powiadomienia makr (ciche)</string>
    <string name="macro_channel_urgent">Powiadomienia makr (pilne)</string>
</resources>
