<resources>
    <string name="accessibility_description">Tapwren usa questo servizio solo mentre è in esecuzione una tua macro o scegli un elemento: per toccare, scorrere, digitare e leggere lo schermo. Non legge mai i campi password né registra i tasti premuti, e il servizio non invia nulla fuori dal dispositivo.</string>
</resources>
