<resources>
    <string name="alerts_channel">Проблемы и сообщения макросов</string>
    <string name="service_channel">Работающие макросы</string>
    <string name="service_checking_triggers">Проверка триггеров</string>
</resources>
