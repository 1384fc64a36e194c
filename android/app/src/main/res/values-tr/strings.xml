<resources>
    <string name="app_name">Tercih Simülatörü</string>
</resources>
