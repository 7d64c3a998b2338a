<span class="text-secondary" aria-label="None">—</span>
