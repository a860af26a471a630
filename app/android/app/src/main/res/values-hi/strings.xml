<resources>
    <string name="app_name">सोसाइटी गेट</string>
</resources>
