<resources>
    <string name="accessibility_description">Tapwren nutzt diesen Dienst nur, während eines deiner Makros läuft oder du ein Element auswählst: zum Tippen, Wischen, Schreiben und Lesen des Bildschirms. Er liest nie Passwortfelder, zeichnet keine Tastatureingaben auf und sendet nichts vom Gerät.</string>
</resources>
