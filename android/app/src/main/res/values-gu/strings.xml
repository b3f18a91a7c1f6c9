<resources>
    <string name="app_name">વન નોંધ</string>
</resources>
