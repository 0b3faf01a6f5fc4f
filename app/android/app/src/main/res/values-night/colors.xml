<resources>
    <color name="page">#171A20</color>
    <color name="gold">#D1AA67</color>
</resources>
