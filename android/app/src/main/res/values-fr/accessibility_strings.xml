<resources>
    <string name="accessibility_description">Tapwren n’utilise ce service que pendant l’exécution d’une de vos macros ou le choix d’un élément : pour appuyer, balayer, écrire et lire l’écran. Il ne lit jamais les champs de mot de passe et n’enregistre pas les frappes, et le service n’envoie rien hors de l’appareil.</string>
</resources>
