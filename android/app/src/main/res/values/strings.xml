<resources>
    <string name="app_name">Preference Simulator</string>
</resources>
