<resources>
    <string name="app_name">Van Nondh</string>
</resources>
