<resources>
    <string name="macro_channel_normal">Уведомления макросов</string>
    <string name="macro_channel_silent">Уведомления макросов (без звука)</string>
    <string name="macro_channel_urgent">Уведомления макросов (срочные)</string>
</resources>
