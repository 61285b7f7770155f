<resources>
    <string name="accessibility_description">Tapwren n’utilise ce service que pendant l’exécution d’une de vos macros ou la sélection d’un élément : pour appuyer, balayer, saisir et lire l’écran. Il ne lit jamais les mots de passe, n’enregistre pas les frappes et n’envoie rien hors de l’appareil.</string>
</resources>
