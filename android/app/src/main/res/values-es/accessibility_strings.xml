<resources>
    <string name="accessibility_description">Tapwren usa este servicio solo mientras se ejecuta una de tus macros o eliges un elemento: para tocar, deslizar, escribir y leer lo que hay en pantalla. Nunca lee campos de contraseña ni registra pulsaciones de teclas, y el servicio no envía nada fuera del dispositivo.</string>
</resources>
