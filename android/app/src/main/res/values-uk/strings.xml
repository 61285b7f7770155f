<resources>
    <string name="alerts_channel">Проблеми й повідомлення макросів</string>
    <string name="service_channel">Запущені макроси</string>
    <string name="service_checking_triggers">Перевірка тригерів</string>
</resources>
