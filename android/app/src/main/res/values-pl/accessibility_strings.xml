<resources>
    <string name="accessibility_description">Tapwren używa tej usługi tylko podczas działania Twojego makra lub wybierania elementu: do dotykania, przesuwania, pisania i odczytywania ekranu. Nigdy nie odczytuje pól haseł ani nie rejestruje naciśnięć klawiszy, a usługa niczego nie wysyła z urządzenia.</string>
</resources>
