<resources>
    <color name="accent">#ff9470</color>
    <color name="page">#11161c</color>
</resources>
