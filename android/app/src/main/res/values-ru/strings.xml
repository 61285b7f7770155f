<resources>
    <string name="accessibility_description">Tapwren использует эту службу, только пока работает ваш макрос или вы выбираете элемент: чтобы нажимать, листать, вводить текст и читать экран. Приложение не читает поля паролей и не записывает нажатия клавиш, а служба ничего не отправляет с устройства.</string>
    <string name="alerts_channel">Проблемы и сообщения макросов</string>
    <string name="service_channel">Работающие макросы</string>
    <string name="service_checking_triggers">Проверка триггеров</string>
    <string name="macro_channel_normal">Уведомления макросов</string>
    <string name="macro_channel_silent">Уведомления макросов (без звука)</string>
    <string name="macro_channel_urgent">Уведомления макросов (срочные)</string>
</resources>
