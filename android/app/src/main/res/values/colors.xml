<resources>
    <color name="launcher">#0B57D0</color>
</resources>
