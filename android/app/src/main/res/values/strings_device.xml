<resources>
    <string name="macro_channel_normal">Macro notifications</string>
    <string name="macro_channel_silent">Macro notifications (silent)</string>
    <string name="macro_channel_urgent">Macro notifications (urgent)</string>
</resources>
