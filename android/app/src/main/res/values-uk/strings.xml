<resources>
    <string name="accessibility_description">Tapwren використовує цю службу, лише поки працює ваш макрос або ви вибираєте елемент: щоб натискати, гортати, вводити текст і читати екран. Додаток не читає полів паролів і не записує натискань клавіш, а служба нічого не надсилає з пристрою.</string>
    <string name="alerts_channel">Проблеми й повідомлення макросів</string>
    <string name="service_channel">Запущені макроси</string>
    <string name="service_checking_triggers">Перевірка тригерів</string>
    <string name="macro_channel_normal">Сповіщення макросів</string>
    <string name="macro_channel_silent">Сповіщення макросів (без звуку)</string>
    <string name="macro_channel_urgent">Сповіщення макросів (термінові)</string>
</resources>
