<resources>
    <string name="alerts_channel">Ошибки и сообщения макросов</string>
    <string name="service_channel">Запущенные макросы</string>
    <string name="service_checking_triggers">Проверка триггеров</string>
</resources>
