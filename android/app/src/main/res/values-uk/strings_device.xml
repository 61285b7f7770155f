<resources>
    <string name="macro_channel_normal">Сповіщення макросів</string>
    <string name="macro_channel_silent">Сповіщення макросів (без звуку)</string>
    <string name="macro_channel_urgent">Сповіщення макросів (термінові)</string>
</resources>
