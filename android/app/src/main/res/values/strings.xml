<resources>
    <string name="app_name">DocCam</string>
</resources>
