<resources>
    <string name="app_name">Coached Workout</string>
</resources>
