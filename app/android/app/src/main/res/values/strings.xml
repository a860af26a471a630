<resources>
    <string name="app_name">SocietyGate</string>
</resources>
