<resources>
    <color name="page">#FFFFFF</color>
    <color name="gold">#886529</color>
    <color name="icon_background">#F9F3EA</color>
</resources>
