<resources>
    <string name="accessibility_description">Tapwren uses this service only while one of your macros runs or while you pick an element: to tap, swipe, type and read what is on the screen. It never reads password fields or records keystrokes, and the service sends nothing off the device.</string>
</resources>
