import type { Candidate, OwnedCandidate } from './candidate';
import { DominanceFilter } from './DominanceFilter';
import { countTraits, type TraitMask } from './traits';
import type { Species } from '../breedingTable';

const OWNED_BEAM_SIZE = 2048;
const BRED_BEAM_SIZE = 256;

/** How many candidates with the same traits and target distance stay available as parents. */
export type BeamWidths = Record<Candidate['kind'], number>;

/** Candidates with the same kind, traits and dilution, which cost the same to breed with. */
export type MateGroup = { cheapest: Candidate; members: Candidate[] };

/** Each trait doubles the number of buckets, so the beam narrows to keep the search time level. */
export function getBeamWidths(goalTraits: TraitMask): BeamWidths {
  const traitSetCount = 2 ** countTraits(goalTraits);
  return {
    owned: Math.ceil(OWNED_BEAM_SIZE / traitSetCount),
    bred: Math.ceil(BRED_BEAM_SIZE / traitSetCount),
  };
}

/** The candidates that the search pairs with each other. They must be added cheapest first. */
export class Beam {
  readonly groups: MateGroup[] = [];
  private readonly groupsByKey = new Map<string, MateGroup>();
  private readonly ownedByExtraPassive = new Map<string, OwnedCandidate[]>();
  private readonly species = new Set<Species>();
  private readonly filters: Record<'male' | 'female' | Candidate['kind'], DominanceFilter>;

  constructor(speciesCount: number, distanceCount: number, widths: BeamWidths) {
    this.filters = {
      male: new DominanceFilter(speciesCount, 1),
      female: new DominanceFilter(speciesCount, 1),
      owned: new DominanceFilter(distanceCount, widths.owned),
      bred: new DominanceFilter(distanceCount, widths.bred),
    };
  }

  canAddChild(species: Species, distance: number, traits: TraitMask, dilution: number): boolean {
    return this.filters.bred.canAdmit(distance, traits, dilution) || !this.species.has(species);
  }

  /** Returns false if an earlier candidate of the species is as good, or if the beam is full. */
  tryAdd(candidate: Candidate, distance: number): boolean {
    const { species, kind, maleEggCount, femaleEggCount } = candidate;
    const isBestMale =
      maleEggCount < Infinity && this.filters.male.tryAdmit(species.index, candidate);
    const isBestFemale =
      femaleEggCount < Infinity && this.filters.female.tryAdmit(species.index, candidate);
    if (!isBestMale && !isBestFemale) {
      return false;
    }
    // Every species gets one candidate, because a special pair accepts no substitute.
    if (!this.filters[kind].tryAdmit(distance, candidate) && this.species.has(species)) {
      return false;
    }
    this.species.add(species);
    this.addToGroup(candidate);
    if (candidate.kind === 'owned') {
      this.indexExtraPassives(candidate);
    }
    return true;
  }

  /** Returns the owned candidates that have an extra passive in common with `candidate`. */
  listSharingMates(candidate: OwnedCandidate): OwnedCandidate[] {
    return candidate.extraPassiveIds.flatMap((id) => this.ownedByExtraPassive.get(id) ?? []);
  }

  private addToGroup(candidate: Candidate): void {
    const key = `${candidate.kind} ${candidate.traits} ${candidate.extras.dilution}`;
    let group = this.groupsByKey.get(key);
    if (!group) {
      group = { cheapest: candidate, members: [] };
      this.groupsByKey.set(key, group);
      this.groups.push(group);
    }
    group.members.push(candidate);
  }

  private indexExtraPassives(candidate: OwnedCandidate): void {
    for (const passiveId of candidate.extraPassiveIds) {
      const carriers = this.ownedByExtraPassive.get(passiveId) ?? [];
      carriers.push(candidate);
      this.ownedByExtraPassive.set(passiveId, carriers);
    }
  }
}
